import { Tabs } from "heroui-native/tabs"
import type { ReactNode } from "react"
import { cn } from "tailwind-variants"

import { useServices } from "@/services/context"

import type { Option } from "./option"
import { TAB_LIST_ROLE_PROPS } from "./tab-list-role"
import { Text } from "./text"

/** Labels that do not fit shrink up to this number of options, and scroll sideways above it. */
const MAX_FIXED_OPTION_COUNT = 2

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  className?: string
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  const { device } = useServices()

  function selectTab(tabValue: string): void {
    const option = options.find((candidate) => String(candidate.value) === tabValue)
    if (option === undefined) return
    device.triggerHaptic("step")
    onChange(option.value)
  }

  const isScrollable = options.length > MAX_FIXED_OPTION_COUNT
  const segments = (
    <>
      <Tabs.Indicator className="rounded-full shadow-sm" />
      {options.map((option) => (
        <Tabs.Trigger
          key={option.value}
          value={String(option.value)}
          hitSlop={{ top: 3, bottom: 3 }}
          className={cn(
            "min-h-[38px] min-w-11 grow px-1",
            isScrollable ? "min-[360px]:px-2" : "shrink"
          )}
        >
          <Text
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit={!isScrollable}
            maxFontSizeMultiplier={1.3}
            className={cn(
              "shrink text-[13px] leading-[20px] min-[360px]:text-[14px]",
              option.value !== value && "text-muted"
            )}
          >
            {option.label}
          </Text>
        </Tabs.Trigger>
      ))}
    </>
  )

  return (
    <Tabs value={String(value)} onValueChange={selectTab} className={className}>
      <Tabs.List
        {...TAB_LIST_ROLE_PROPS}
        aria-label={label}
        className="gap-0 self-stretch rounded-full"
      >
        {isScrollable ? (
          <Tabs.ScrollView alwaysBounceHorizontal={false} contentContainerClassName="px-0">
            {segments}
          </Tabs.ScrollView>
        ) : (
          segments
        )}
      </Tabs.List>
    </Tabs>
  )
}
