export { CameraScreen as default } from '@/components/camera/camera-screen'
