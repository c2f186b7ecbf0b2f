import Heart from 'lucide-react-native/icons/heart';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../ui/Banner';
import { Button, IconButton } from '../../../ui/Button';
import { space } from '../../../ui/theme';
import { ToolButton } from '../../../ui/ToolButton';
import { useHasLargeText } from '../../../ui/useLayout';
import { strings } from '../strings';
import type { Outputs } from './useOutputs';

const ICONS = { favorites: Heart, share: Share };
type SideAction = keyof typeof ICONS;

function SideButton({ action, outputs }: { action: SideAction; outputs: Outputs }): ReactNode {
  const Control = useHasLargeText() ? IconButton : ToolButton;
  const { isBusy, run } = outputs[action];
  return (
    <Control
      icon={ICONS[action]}
      label={strings[action].action}
      isBusy={isBusy}
      isDisabled={outputs.isEmpty}
      onPress={run}
    />
  );
}

function Failure({ action, outputs }: { action: SideAction; outputs: Outputs }): ReactNode {
  const { error, run, clearError } = outputs[action];
  if (error === null) return null;
  return <Banner tone="problem" title={strings[action].failed} message={error} onRetry={run} onDismiss={clearError} />;
}

export function OutputBar({ outputs }: { outputs: Outputs }): ReactNode {
  return (
    <View style={styles.bar}>
      <Failure action="favorites" outputs={outputs} />
      <Failure action="share" outputs={outputs} />
      <View style={styles.actions}>
        <SideButton action="share" outputs={outputs} />
        <SideButton action="favorites" outputs={outputs} />
        <Button
          label={strings.album.action}
          isDisabled={outputs.isEmpty}
          onPress={outputs.saveAlbum}
          style={styles.main}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  main: { flex: 1, marginLeft: space.sm, paddingHorizontal: space.sm },
});
