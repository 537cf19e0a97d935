import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Bell from "lucide-react-native/icons/bell";
import Bird from "lucide-react-native/icons/bird";
import Drum from "lucide-react-native/icons/drum";
import Music from "lucide-react-native/icons/music";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { SOUND_NAMES, type SoundName } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { logError } from "../../utils/logError";
import { Card } from "../common/Card";
import { CheckMark } from "../common/CheckMark";
import { ListRow } from "../common/ListRow";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { useSettings } from "./useSettings";

const SOUND_ICONS: Record<SoundName, LucideIcon> = {
  chime: Sparkles,
  marimba: Drum,
  harp: AudioLines,
  music_box: Music,
  bell: Bell,
  birdsong: Bird,
};

export function SoundPickerScreen(): ReactElement {
  const { soundPlayer } = useAppContext().services;
  const { settings, changeSettings } = useSettings();
  useEffect(() => () => soundPlayer.stop(), [soundPlayer]);

  /** A sound that fails to load is not stored, since reminders could not play it either. */
  async function chooseSound(soundName: SoundName): Promise<void> {
    try {
      await soundPlayer.play(soundName);
      await changeSettings({ soundName });
    } catch (error) {
      logError(`Playing sound ${soundName}`, error);
    }
  }

  return (
    <ScrollScreen>
      <Section title={t("settings:sound.section")} footnote={t("settings:sound.note")}>
        <View role="radiogroup" aria-label={t("settings:sound.section")}>
          <Card>
            {SOUND_NAMES.map((soundName) => (
              <ListRow
                key={soundName}
                role="radio"
                aria-checked={soundName === settings.soundName}
                icon={SOUND_ICONS[soundName]}
                label={t(`notifications:sounds.${soundName}`)}
                description={t(`settings:sound.descriptions.${soundName}`)}
                trailing={<CheckMark isChecked={soundName === settings.soundName} />}
                onPress={() => chooseSound(soundName)}
              />
            ))}
          </Card>
        </View>
      </Section>
    </ScrollScreen>
  );
}
