export function GreetingComposerScreen(): null {
  return null;
}
