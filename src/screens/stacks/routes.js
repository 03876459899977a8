import {DeleteAccountScreen} from '../account/DeleteAccount';
import {SignInScreen} from '../account/SignIn';
import {UpgradeScreen} from '../account/Upgrade';
import {BackupScreen} from '../backup/Backup';
import {ImportScreen} from '../backup/Import';
import {DayScreen} from '../day/Day';
import {RecentlyDeletedScreen} from '../deleted/RecentlyDeleted';
import {EditorScreen} from '../editor/Editor';
import {ShareLinksScreen} from '../links/ShareLinks';
import {NotesScreen} from '../notes/Notes';
import {SearchScreen} from '../search/Search';
import {TagFilterScreen} from '../search/TagFilter';
import {SettingsScreen} from '../settings/Settings';

/** Every screen, by route name, with its URL path and its document title. */
export const ROUTES = {
  Notes: {component: NotesScreen, path: ''},
  Editor: {component: EditorScreen, path: 'notes/:noteId'},
  Search: {component: SearchScreen, path: 'search', title: 'Search'},
  TagFilter: {component: TagFilterScreen, path: 'tags/:tag', title: 'Tag'},
  Day: {component: DayScreen, path: 'days/:day', title: 'Day'},
  Settings: {component: SettingsScreen, path: 'settings', title: 'Settings'},
  RecentlyDeleted: {
    component: RecentlyDeletedScreen,
    path: 'settings/deleted',
    title: 'Recently deleted',
  },
  Backup: {component: BackupScreen, path: 'settings/backup', title: 'Back up'},
  Import: {component: ImportScreen, path: 'settings/import', title: 'Import'},
  ShareLinks: {
    component: ShareLinksScreen,
    path: 'settings/links',
    title: 'Share links',
  },
  DeleteAccount: {
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
    title: 'Delete account',
  },
  Upgrade: {component: UpgradeScreen, path: 'upgrade', title: 'Upgrade'},
  SignIn: {component: SignInScreen, path: 'sign-in', title: 'Sign in'},
};
