import { LegendList } from "@legendapp/list/react-native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import noticesByCategory from "@/assets/licences.generated.json"
import { DirectionalView } from "@/components/ui/directional-view"
import { StackHeader } from "@/components/ui/header"
import { ListRow } from "@/components/ui/list-row"
import { Screen } from "@/components/ui/screen"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"

import { type LicenceNotice, unwrapParagraphs } from "../licence-notice"

const CATEGORIES = ["sounds", "fonts", "libraries"] as const

const ROWS = CATEGORIES.flatMap((category) =>
  noticesByCategory[category].map((notice, index) => ({
    notice,
    category,
    isFirstOfCategory: index === 0,
  }))
)

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [selectedNotice, setSelectedNotice] = useState<LicenceNotice>(ROWS[0].notice)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function openNotice(notice: LicenceNotice): void {
    setSelectedNotice(notice)
    setIsSheetOpen(true)
  }

  return (
    <Screen>
      <StackHeader title={t("settings.licences.title")} />
      <LegendList
        data={ROWS}
        keyExtractor={({ notice }) => notice.name}
        recycleItems={false}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item: { notice, category, isFirstOfCategory } }) => (
          <>
            {isFirstOfCategory && (
              <Text role="heading" variant="section" className="px-4 pt-4">
                {t(`settings.licences.${category}`)}
              </Text>
            )}
            <ListRow
              title={notice.name}
              value={notice.licence}
              onPress={() => openNotice(notice)}
            />
          </>
        )}
      />
      <Sheet title={selectedNotice.name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DirectionalView direction="ltr">
          <Text selectable variant="detail" className="px-4 py-2">
            {unwrapParagraphs(selectedNotice.text)}
          </Text>
        </DirectionalView>
      </Sheet>
    </Screen>
  )
}
