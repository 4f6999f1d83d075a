import { Tabs } from "heroui-native/tabs"
import type { ReactNode } from "react"
import { cn } from "tailwind-variants"

import { useServices } from "@/services/context"

import type { Option } from "./option"
import { TAB_LIST_ROLE_PROPS } from "./tab-list-role"
import { Text } from "./text"

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
  className?: string
}

/** Scrolls sideways when its labels do not fit. */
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

  return (
    <Tabs value={String(value)} onValueChange={selectTab} className={className}>
      <Tabs.List
        {...TAB_LIST_ROLE_PROPS}
        aria-label={label}
        className="gap-0 self-stretch rounded-full"
      >
        <Tabs.ScrollView alwaysBounceHorizontal={false} contentContainerClassName="px-0">
          <Tabs.Indicator className="rounded-full shadow-sm" />
          {options.map((option) => (
            <Tabs.Trigger
              key={option.value}
              value={String(option.value)}
              hitSlop={{ top: 3, bottom: 3 }}
              className="min-h-[38px] min-w-11 grow px-1.5 min-[360px]:px-2"
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.3}
                className={cn(
                  "text-[13px] leading-[20px] min-[360px]:text-[14px]",
                  option.value !== value && "text-muted"
                )}
              >
                {option.label}
              </Text>
            </Tabs.Trigger>
          ))}
        </Tabs.ScrollView>
      </Tabs.List>
    </Tabs>
  )
}
