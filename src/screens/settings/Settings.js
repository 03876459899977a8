import {SectionLabel} from '../../components/cells/section_label';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen} from '../../components/screen';
import {AccountSection} from '../../components/settings/account_section';
import {NotesSection} from '../../components/settings/notes_section';
import {ThemePicker} from '../../components/settings/theme_picker';
import {SyncSection} from '../../components/sync/sync_section';

export function SettingsScreen() {
  return (
    <FormScreen header={<ScreenHeader title="Settings" />}>
      <SectionLabel>Theme</SectionLabel>
      <ThemePicker />
      <SectionLabel>Account and sync</SectionLabel>
      <SyncSection />
      <AccountSection />
      <SectionLabel>Your notes</SectionLabel>
      <NotesSection />
    </FormScreen>
  );
}
