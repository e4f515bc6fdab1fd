import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SCREEN_PADDING } from '../../config/theme';
import { selectIsWriteFailing } from '../../store/slices/storageSlice';
import { NoticeBanner } from '../common/NoticeBanner';

export function WriteFailureBanner() {
  const isWriteFailing = useSelector(selectIsWriteFailing);
  return (
    isWriteFailing && (
      <View style={styles.container}>
        <NoticeBanner
          tone="error"
          icon="content-save-alert-outline"
          title="Couldn't save. Retrying."
          message="Keep Kilotrip open and free up some storage."
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});
