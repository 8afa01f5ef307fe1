import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../EmptyState';

export const MissingReport = () => (
  <EmptyState
    icon={SearchX}
    title="This report isn't here"
    message="It was deleted, or it hasn't reached this device yet."
  />
);
