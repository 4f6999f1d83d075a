import LanguageSquareIcon from "@hugeicons/core-free-icons/LanguageSquareIcon"
import MetronomeIcon from "@hugeicons/core-free-icons/MetronomeIcon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import NoteIcon from "@hugeicons/core-free-icons/NoteIcon"
import PaintBoardIcon from "@hugeicons/core-free-icons/PaintBoardIcon"
import SecurityCheckIcon from "@hugeicons/core-free-icons/SecurityCheckIcon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StackHeader } from "@/components/ui/header"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { findLanguage } from "@/localization/languages"
import { useServices } from "@/services/context"

import { APPEARANCES, BEAT_CUES, useSetting } from "../store"
import { DefaultTimerRow } from "./default-timer-row"
import { OptionSettingRow } from "./option-setting-row"
import { TimingSection } from "./timing-section"

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const { device } = useServices()
  return (
    <Screen>
      <StackHeader title={t("settings.title")} />
      <ScreenContent hasBottomInset>
        <PracticeSection />
        <TimingSection />
        <GeneralSection />
        <AboutSection />
        <Text variant="detail" className="py-2 text-center">
          {t("settings.version", { version: device.appVersion })}
        </Text>
      </ScreenContent>
    </Screen>
  )
}

function PracticeSection(): ReactNode {
  const { t } = useTranslation()
  const [isFocusSetupDone] = useSetting("focusSetupDone")
  const [beatCue, setBeatCue] = useSetting("beatCue")
  return (
    <ListSection title={t("tabs.practice")}>
      <DefaultTimerRow />
      <ListRow
        icon={Moon02Icon}
        title={t("settings.focusSetup")}
        value={t(isFocusSetupDone ? "settings.focusSetupDone" : "settings.notSet")}
        onPress={() => router.navigate("/focus-setup")}
      />
      <OptionSettingRow
        icon={MetronomeIcon}
        title={t("settings.beatCue")}
        options={BEAT_CUES.map((value) => ({
          value,
          label: t(`settings.beatCues.${value}.label`),
          description: t(`settings.beatCues.${value}.description`),
        }))}
        value={beatCue}
        onChange={setBeatCue}
      />
    </ListSection>
  )
}

function GeneralSection(): ReactNode {
  const { t } = useTranslation()
  const [language] = useSetting("language")
  const [appearance, setAppearance] = useSetting("appearance")
  return (
    <ListSection title={t("settings.general")}>
      <ListRow
        icon={LanguageSquareIcon}
        title={t("settings.language")}
        value={findLanguage(language)?.name ?? t("settings.appearances.system")}
        onPress={() => router.navigate("/settings/language")}
      />
      <OptionSettingRow
        icon={PaintBoardIcon}
        title={t("settings.appearance")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </ListSection>
  )
}

function AboutSection(): ReactNode {
  const { t } = useTranslation()
  return (
    <ListSection title={t("settings.about")}>
      <ListRow
        icon={SecurityCheckIcon}
        title={t("privacy.title")}
        onPress={() => router.navigate("/settings/privacy")}
      />
      <ListRow
        icon={NoteIcon}
        title={t("settings.licences.title")}
        onPress={() => router.navigate("/settings/licences")}
      />
    </ListSection>
  )
}
