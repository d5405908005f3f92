import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import { FONT_FAMILY } from '../../context/theme';

/** A phone build embeds these fonts. On the web, Metro resolves each font module to its URL. */
export async function loadFonts(): Promise<void> {
  const fonts = [
    new FontFace(FONT_FAMILY, `url("${Inter_500Medium}")`, { weight: '500' }),
    new FontFace(FONT_FAMILY, `url("${Inter_700Bold}")`, { weight: '700' }),
    new FontFace(FONT_FAMILY, `url("${Inter_800ExtraBold}")`, { weight: '800' }),
    new FontFace(FONT_FAMILY, `url("${Inter_900Black}")`, { weight: '900' }),
    new FontFace('Ionicons', `url("${ioniconsFont}")`),
  ];
  await Promise.all(fonts.map(async (font) => document.fonts.add(await font.load())));
}
