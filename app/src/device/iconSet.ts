// The native build embeds this icon font.
export { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
