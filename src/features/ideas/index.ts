export { ExploreIdeaScreen } from './screens/ExploreIdeaScreen';
export { SavedIdeaScreen } from './screens/SavedIdeaScreen';
