export function SoundPickerScreen(): null {
  return null;
}
