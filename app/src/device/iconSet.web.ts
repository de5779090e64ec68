import font from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { FontDisplay, loadAsync } from 'expo-font';

export { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

// The font face stays declared if this stops waiting, so icons still appear on a slow connection.
loadAsync('MaterialDesignIcons', { uri: font, display: FontDisplay.BLOCK }).catch(() => undefined);
