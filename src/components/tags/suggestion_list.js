export {SuggestionBar as SuggestionList} from './suggestion_bar';
