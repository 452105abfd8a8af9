import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

import { FONTS } from "@/src/constants/theme.constants";

/** True once the bundled fonts have loaded, or have failed and the system font takes over. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.body]: Inter_400Regular,
    [FONTS.label]: Inter_600SemiBold,
    [FONTS.heading]: Inter_800ExtraBold,
    [FONTS.display]: BarlowCondensed_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
