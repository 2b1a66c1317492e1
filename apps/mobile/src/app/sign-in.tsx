export { SignInScreen as default } from '@/deferred-screens/screens';
