import { Tabs } from "heroui-native/tabs"
import type { ReactNode } from "react"
import { cn } from "tailwind-variants"

import { useServices } from "@/services/context"

import type { Option } from "./option"
import { Text } from "./text"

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

  return (
    <Tabs value={String(value)} onValueChange={selectTab} className={className}>
      <Tabs.List aria-label={label} className="gap-0 self-stretch rounded-full">
        <Tabs.Indicator className="rounded-full shadow-sm" />
        {options.map((option) => (
          <Tabs.Trigger
            key={option.value}
            value={String(option.value)}
            hitSlop={{ top: 3, bottom: 3 }}
            className="min-h-[38px] min-w-11 shrink grow px-2"
          >
            <Text
              variant="label"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              className={cn("shrink", option.value !== value && "text-muted")}
            >
              {option.label}
            </Text>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  )
}
