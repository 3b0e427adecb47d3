export { LibraryScreen as default } from '@/components/library/library-screen'
