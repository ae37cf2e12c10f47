import { View } from 'react-native';
import { themedStyles } from '../../theme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(colors => ({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: colors.hairline },
}));
