import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {formatCount} from '../../../common/plural';
import {Button} from '../controls/button';
import {Introduction} from './introduction';
import {formatContentCounts} from './labels';
import {useAnnouncement} from './use_announcement';

function describeResult(result) {
  const contents = formatContentCounts(result);
  if (result.outcome === 'complete') {
    return {
      icon: CircleCheck,
      title: 'Import complete',
      message: `${contents} in ${formatCount(result.noteCount, 'note')}.`,
    };
  }
  const advice =
    result.outcome === 'failed'
      ? 'The rest could not be saved. Free some storage, then import the same files to continue.'
      : 'Import the same files again to continue.';
  return {
    icon: CircleAlert,
    title: 'Import stopped',
    message: `Imported so far: ${contents}. ${advice}`,
  };
}

export function ImportResult({result, onRestart}) {
  const navigation = useNavigation();
  const description = describeResult(result);
  useAnnouncement([description.title, description.message]);
  return (
    <Introduction {...description}>
      <Button label="Show notes" onPress={() => navigation.popToTop()} />
      <Button
        variant="secondary"
        label="Import more"
        onPress={() => onRestart()}
      />
    </Introduction>
  );
}
