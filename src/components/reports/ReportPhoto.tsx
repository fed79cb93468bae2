import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LocalPhoto } from '@/components/photos/LocalPhoto';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Icon } from '@/components/ui/Icon';
import type { MenuAction } from '@/components/ui/MenuButton';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/spacing';
import { useQueuedPhoto } from '@/hooks/reports/useQueuedPhoto';
import type { QueuedReport } from '@/lib/offline/queuedSubmission';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface ReportPhotoProps {
  photoUrl: string;
  rinkName: string;
  menuActions: MenuAction[];
}

/** The thumbnail of a posted report's photo. A tap opens it full screen. */
export function ReportPhoto({ photoUrl, rinkName, menuActions }: ReportPhotoProps): ReactElement {
  const { colors } = useTheme();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="View photo"
        onPress={() => setIsViewerOpen(true)}
        style={[styles.photo, styles.placeholder, { backgroundColor: colors.control }]}
      >
        <Icon name="image-outline" size="xl" color="foregroundMuted" />
        <Photo photoUrl={photoUrl} size="thumbnail" alt="" style={StyleSheet.absoluteFill} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          title={rinkName}
          photoUrls={[photoUrl]}
          getMenuActions={() => menuActions}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

export function QueuedReportPhoto({
  submission,
}: {
  submission: QueuedReport;
}): ReactElement | null {
  const jpegBase64 = useQueuedPhoto(submission);
  return jpegBase64 ? <LocalPhoto jpegBase64={jpegBase64} style={styles.photo} /> : null;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: RADII.control, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
