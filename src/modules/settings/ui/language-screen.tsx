import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StackHeader } from "@/components/ui/header"
import { ListSection } from "@/components/ui/list-section"
import { OptionRow } from "@/components/ui/option-row"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { findLanguage, LANGUAGES } from "@/localization/languages"
import { resolveLocale } from "@/localization/resolve-locale"
import { useServices } from "@/services/context"

import { applyLanguage } from "../apply-language"
import { useSetting } from "../store"

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const [language, setLanguage] = useSetting("language")
  const deviceLocale = resolveLocale("system", services.device.getLanguageTags())

  function selectLanguage(newLanguage: string): void {
    setLanguage(newLanguage)
    void applyLanguage(services)
  }

  return (
    <Screen>
      <StackHeader title={t("settings.language")} />
      <ScreenContent hasBottomInset>
        <View role="radiogroup" aria-label={t("settings.language")} className="gap-4">
          <ListSection>
            <OptionRow
              label={t("settings.appearances.system")}
              description={findLanguage(deviceLocale.languageCode)?.name}
              isSelected={language === "system"}
              onPress={() => selectLanguage("system")}
            />
          </ListSection>
          <ListSection>
            {LANGUAGES.map(({ code, name }) => (
              <OptionRow
                key={code}
                label={name}
                isSelected={language === code}
                onPress={() => selectLanguage(code)}
              />
            ))}
          </ListSection>
        </View>
        <Text variant="detail" className="px-1">
          {t("settings.languageNote")}
        </Text>
      </ScreenContent>
    </Screen>
  )
}
