import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { loadAsync } from 'expo-font';

export const loadFonts = (): Promise<void> => loadAsync({ SourceSans3_400Regular, SourceSans3_600SemiBold });
