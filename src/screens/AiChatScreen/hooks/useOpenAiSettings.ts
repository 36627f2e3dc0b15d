import {useNavigation} from '@react-navigation/native';

export function useOpenAiSettings(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', {screen: 'Settings', params: {section: 'ai'}});
}
