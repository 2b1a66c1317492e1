export { StackScreen as default } from '@/features/stack/stack-screen';
