import {observer} from 'mobx-react';
import {useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {formatClockTime, formatShortDate, getDay} from '../../../common/time';
import {AppText} from '../app_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Touchable} from '../controls/touchable';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {useStore} from '../store_context';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';

function LinkAction({label, color = 'accent', ...props}) {
  return (
    <Touchable style={styles.action} {...props}>
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const LinkCard = observer(({link, onRevoke}) => {
  const {clock, services, toasts} = useStore();
  const timestamp = {
    createdAt: link.createdAt,
    tzOffsetMin: services.locale.getTzOffsetMin(link.createdAt),
  };
  const date = formatShortDate(getDay(timestamp), clock.today);

  async function copyLink() {
    try {
      await services.clipboard.writeText(link.url);
      toasts.showToast('Link copied');
    } catch {
      toasts.showToast('The link could not be copied, try again');
    }
  }

  const openLink = () =>
    Linking.openURL(link.url).catch(() =>
      toasts.showToast('The link could not be opened'),
    );

  return (
    <View testID="share-link" role="group" aria-label={link.title}>
      <CellGroup>
        <Cell
          label={link.title}
          description={`Shared ${date} at ${formatClockTime(timestamp, {uses24HourClock: clock.uses24HourClock})}`}
        />
        <View style={styles.actions}>
          <LinkAction label="Copy link" onPress={copyLink} />
          <LinkAction label="Open" onPress={openLink} />
          <View style={styles.spacer} />
          <LinkAction label="Revoke" color="danger" onPress={onRevoke} />
        </View>
      </CellGroup>
    </View>
  );
});

export const ShareLinkList = observer(() => {
  const {account, shareLinks, toasts} = useStore();
  const [linkToRevoke, setLinkToRevoke] = useState(null);
  const [isRevoking, setIsRevoking] = useState(false);

  async function revokeLink() {
    setIsRevoking(true);
    try {
      await shareLinks.revokeLink(linkToRevoke.id);
      setLinkToRevoke(null);
      toasts.showToast('Link revoked');
    } catch {
      toasts.showToast(
        'The link could not be revoked. Check your connection and try again',
      );
    }
    setIsRevoking(false);
  }

  return (
    <View style={styles.list}>
      <AppText variant="detail" color="secondaryText">
        {account.isPro
          ? 'Anyone with a link can read that copy of the note until you revoke it or delete the note.'
          : 'These links are paused because Minuted Pro has ended. They work again if you renew.'}
      </AppText>
      {shareLinks.status === 'failed' && (
        <CellGroup>
          <Cell
            label="Try again"
            color="accent"
            description="This list could not be updated, so it may be out of date."
            onPress={() => shareLinks.refreshLinks()}
          />
        </CellGroup>
      )}
      {shareLinks.links.map(link => (
        <LinkCard
          key={link.id}
          link={link}
          onRevoke={() => setLinkToRevoke(link)}
        />
      ))}
      {linkToRevoke && (
        <ConfirmSheet
          title="Revoke this link?"
          message={`The link to “${linkToRevoke.title}” will stop working for everyone. Your note stays as it is.`}
          confirmLabel="Revoke link"
          isBusy={isRevoking}
          onConfirm={revokeLink}
          onClose={() => setLinkToRevoke(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: {gap: 12, paddingTop: 8},
  actions: {flexDirection: 'row', flexWrap: 'wrap'},
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE + 4,
    paddingHorizontal: 14,
  },
  spacer: {flex: 1},
});
