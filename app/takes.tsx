import { deferredScreen } from '@/components/deferred/deferred'

export default deferredScreen('TakesScreen')
