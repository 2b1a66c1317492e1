export { FiltersScreen as default } from '@/features/stack/filters-screen';
