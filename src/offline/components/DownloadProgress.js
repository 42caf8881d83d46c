import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { useDownloadStatus } from '../hooks/useDownloadStatus.js';

export function DownloadProgress({ area }) {
  const { text, progress, problem } = useDownloadStatus(area);
  const isRunning = area.download.status === 'active' && !problem;

  return (
    <View style={styles.status}>
      <Text variant="caption">{text}</Text>
      <ProgressBar
        accessibilityLabel={area.name}
        progress={progress}
        color={isRunning ? colors.link : colors.neutral}
        style={styles.bar}
      />
      {Boolean(problem) && (
        <Text role="alert" variant="caption" color={colors.warning}>
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, marginTop: spacing.xxs },
  bar: { height: 4 },
});
