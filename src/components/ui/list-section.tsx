import { Separator } from "heroui-native/separator"
import { Children, Fragment, type ReactNode } from "react"
import { View } from "react-native"

import { Card } from "./card"
import { Text } from "./text"

interface ListSectionProps {
  title?: string
  children: ReactNode
}

/** A card of rows with a separator between each two. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="section" className="px-1">
          {title}
        </Text>
      )}
      <Card className="overflow-hidden p-0">
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Separator aria-hidden className="mx-4 h-px" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}
