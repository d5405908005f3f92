import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Goes back one render after `closeEditor`, so that `isClosing` can first disable the guard. */
export function useEditorClosing(): { isClosing: boolean; closeEditor: () => void } {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { isClosing, closeEditor: () => setIsClosing(true) };
}
