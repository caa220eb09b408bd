import { deferred } from '@/src/screens/deferred';

export default deferred('SearchScreen');
