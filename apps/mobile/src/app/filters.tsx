export { FiltersScreen as default } from '@/deferred-screens/screens';
