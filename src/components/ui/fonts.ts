import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular"
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic"
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold"

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  SourceSerif4_400Regular,
  SourceSerif4_400Regular_Italic,
  SourceSerif4_600SemiBold,
}

/** `fontFamily` values for text on the staff and on the classic share card. */
export const SERIF_FONT_FAMILIES = {
  regular: "SourceSerif4_400Regular",
  italic: "SourceSerif4_400Regular_Italic",
  semibold: "SourceSerif4_600SemiBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>
