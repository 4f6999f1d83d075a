import { type Href, router, useNavigation } from "expo-router"

/** Returns a function that leaves the screen, to `fallbackHref` when a link opened it directly. */
export function useGoBack(fallbackHref: Href = "/"): () => void {
  const navigation = useNavigation()
  return () => {
    // A second tap during the transition would otherwise pop a second screen.
    if (!navigation.isFocused()) return
    if (router.canGoBack()) router.back()
    else router.replace(fallbackHref)
  }
}
