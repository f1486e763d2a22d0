import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  add: '添加照片',
  camera: '拍照',
  library: '从相册选择',
  cameraUnavailable: '无法使用相机，请从相册选择照片。',
  failed: '无法添加这张照片。请检查手机存储空间，或换一张。',
  position: '第 {{position}} 张，共 {{total}} 张',
  previous: '上一张',
  next: '下一张',
  zoomIn: '放大',
  zoomOut: '缩小',
  remove: '移除照片',
  unavailable: '无法下载这张照片',
};
