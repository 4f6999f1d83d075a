import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Sheet, type SheetControlProps } from "@/components/ui/sheet"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { useSetting } from "@/modules/settings/store"

const SIZE_RANGE_PERCENT = { min: 60, max: 200, step: 10 }

export function StaffSizeSheet(props: Omit<SheetControlProps, "title">): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const [staffScale, setStaffScale] = useSetting("staffScale")
  const sizePercent = Math.round(staffScale * 100)
  const title = t("scoreDetail.staffSize")
  return (
    <Sheet title={title} {...props}>
      <Stepper
        {...SIZE_RANGE_PERCENT}
        label={title}
        value={sizePercent}
        onChange={(percent) => setStaffScale(percent / 100)}
        className="px-4 py-4"
      >
        <Text
          variant="headline"
          aria-live="polite"
          className="min-w-[110px] text-center tabular-nums"
        >
          {formatPercent(sizePercent)}
        </Text>
      </Stepper>
    </Sheet>
  )
}
