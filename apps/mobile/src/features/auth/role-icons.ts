import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';

export const ROLE_ICONS = { recruiter: Store, seeker: UserRound };
