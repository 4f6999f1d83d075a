import { type PropsWithChildren, type Ref, useImperativeHandle, useState } from "react"

interface FakeSheetProps extends PropsWithChildren {
  ref: Ref<{ present: () => Promise<void>; dismiss: () => Promise<void> }>
  onDidDismiss?: () => void
}

/** Unlike the library's mock, it renders its content only while presented. */
export function FakeSheet({ ref, onDidDismiss, children }: FakeSheetProps) {
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(ref, () => ({
    present: async () => setIsPresented(true),
    dismiss: async () => {
      setIsPresented(false)
      onDidDismiss?.()
    },
  }))
  return isPresented ? children : null
}
