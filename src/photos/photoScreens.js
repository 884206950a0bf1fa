import PhotoViewerScreen from './screens/PhotoViewerScreen';

export const PHOTO_SCREENS = {
  PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade' }, hidesTabBar: true },
};
