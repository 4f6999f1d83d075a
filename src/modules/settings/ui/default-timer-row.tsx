import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"

import { TIMER_RANGE_MIN, useSetting } from "../store"

export function DefaultTimerRow(): ReactNode {
  const { t } = useTranslation()
  const [defaultTimerMin, setDefaultTimerMin] = useSetting("defaultTimerMin")
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const title = t("settings.defaultTimer")
  const valueLabel = t("units.minutes", { minutes: defaultTimerMin })
  return (
    <>
      <ListRow
        icon={Timer02Icon}
        title={title}
        value={valueLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Stepper
          {...TIMER_RANGE_MIN}
          label={title}
          value={defaultTimerMin}
          onChange={setDefaultTimerMin}
          className="px-4 py-8"
        >
          <Text
            variant="numeral"
            aria-live="polite"
            className="min-w-[170px] shrink text-center text-[40px] leading-[52px] tracking-[-1px]"
          >
            {valueLabel}
          </Text>
        </Stepper>
      </Sheet>
    </>
  )
}
