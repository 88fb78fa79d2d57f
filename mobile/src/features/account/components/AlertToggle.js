import { Pressable, StyleSheet, Switch } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/ToastProvider';
import { useIsOffline } from '../../../store/useIsOffline';
import { useTheme } from '../../../theme';
import { useUpdateMeMutation } from '../../auth/authApi';

export function AlertToggle({ alerts, name, ...row }) {
  const { colors } = useTheme();
  const offline = useIsOffline();
  const toast = useToast();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const on = (isLoading ? originalArgs.alerts : alerts)[name];

  async function toggle() {
    const { error } = await updateMe({ alerts: { [name]: !on } });
    if (error) toast(error.message, { tone: 'danger' });
  }

  return (
    <Row gap="md">
      <Pressable accessible={false} tabIndex={-1} disabled={offline} onPress={toggle} style={styles.words}>
        <ListRow {...row} />
      </Pressable>
      <Switch
        aria-label={row.title}
        value={on}
        onValueChange={toggle}
        disabled={offline}
        trackColor={{ false: colors.textSecondary, true: colors.accent }}
        thumbColor={colors.onTeam}
        activeThumbColor={colors.onTeam}
        hitSlop={12}
        style={offline && styles.disabled}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, disabled: { opacity: 0.4 } });
