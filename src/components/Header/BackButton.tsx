import { StackActions, useLinkBuilder, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

/** Goes back, or to the `parent` address when a reload or a link left nothing to go back to. */
export function useGoBack(parent = '/') {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  return () => {
    if (navigation.canGoBack()) return navigation.goBack();
    const action = buildAction(parent);
    navigation.dispatch(
      action.type === 'NAVIGATE'
        ? StackActions.replace(action.payload.name, action.payload.params)
        : action,
    );
  };
}

export function BackButton({ parent }: { parent?: string }) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={useGoBack(parent)} />;
}
