import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";

/** Imported by weight, because the package's root module bundles all 18 font files. */
export const FONT_SOURCES = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };
