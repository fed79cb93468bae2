import { getHiddenPhotoContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import { resolvePhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useCallFunction } from '../../api/useCallFunction';
import { useServices } from '../../services';

function HiddenPhoto({ photoUrl }: { photoUrl: string }): ReactElement {
  const callFunction = useCallFunction();
  const { data, isPending } = useQuery({
    queryKey: [getHiddenPhotoContract.name, photoUrl],
    queryFn: () => callFunction(getHiddenPhotoContract, { photoUrl }),
    staleTime: Number.POSITIVE_INFINITY,
  });

  return (
    <div className="photo">
      {data?.jpegBase64 ? (
        <img src={`data:image/jpeg;base64,${data.jpegBase64}`} alt="Posted by a user" />
      ) : (
        <span className="secondary-text">{isPending ? 'Loading…' : 'Photo unavailable'}</span>
      )}
    </div>
  );
}

/** A thumbnail that opens the full size. A photo that is not served is fetched as a moderator. */
export function ContentPhoto({ photoUrl }: { photoUrl: string }): ReactElement {
  const { functionsBaseUrl } = useServices();
  const [isServed, setIsServed] = useState(true);

  if (!isServed) return <HiddenPhoto photoUrl={photoUrl} />;
  return (
    <a
      className="photo"
      href={resolvePhotoUrl(functionsBaseUrl, photoUrl, 'full')}
      target="_blank"
      rel="noreferrer"
    >
      <img
        src={resolvePhotoUrl(functionsBaseUrl, photoUrl, 'thumbnail')}
        alt="Open at full size"
        loading="lazy"
        onError={() => setIsServed(false)}
      />
    </a>
  );
}
