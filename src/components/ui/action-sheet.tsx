import { type ReactNode, useRef } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "./icon"
import { Sheet, type SheetControlProps } from "./sheet"
import { Text } from "./text"
import { Touchable } from "./touchable"

export interface SheetAction {
  icon: IconData
  label: string
  description?: string
  isDestructive?: boolean
  onPress: () => void
}

interface ActionSheetProps extends SheetControlProps {
  actions: readonly SheetAction[]
}

/** A menu. The chosen action runs after the sheet has left, since iOS presents one modal at a time. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const pendingActionRef = useRef<SheetAction>(undefined)

  function runPendingAction(): void {
    pendingActionRef.current?.onPress()
    pendingActionRef.current = undefined
  }

  return (
    <Sheet {...sheetProps} onDismissed={runPendingAction}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          onPress={() => {
            pendingActionRef.current = action
            sheetProps.onClose()
          }}
          className="min-h-[52px] flex-row items-center gap-4 px-4 py-2"
        >
          <Icon icon={action.icon} color={action.isDestructive ? "danger" : "muted"} />
          <View className="flex-1">
            <Text className={cn("font-medium", action.isDestructive && "text-danger")}>
              {action.label}
            </Text>
            {action.description !== undefined && <Text variant="detail">{action.description}</Text>}
          </View>
        </Touchable>
      ))}
    </Sheet>
  )
}
