import { CAMERA_FEED } from '../../playwright.config'
import { ffmpeg } from '../../test/ffmpeg'

export default function makeFeed() {
  ffmpeg('-f lavfi -i color=c=0x7f9fb8:s=360x640:r=15:d=1 -pix_fmt yuv420p', CAMERA_FEED)
}
