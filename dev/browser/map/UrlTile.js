import { useContext, useLayoutEffect } from 'react';

import { TileLayer } from './TileLayer.js';
import { ViewContext } from './ViewContext.js';

export function UrlTile({ shouldReplaceMapContent, offlineMode, tileCachePath, ...props }) {
  const { setIsBaseReplaced } = useContext(ViewContext);

  useLayoutEffect(() => {
    setIsBaseReplaced(Boolean(shouldReplaceMapContent));
    return () => setIsBaseReplaced(false);
  }, [setIsBaseReplaced, shouldReplaceMapContent]);

  return (
    <TileLayer
      urlTemplate={props.urlTemplate}
      maxZoom={props.maximumNativeZ}
      offlineDirectory={offlineMode ? tileCachePath : undefined}
      resolveTileFile={props.resolveTileFile}
    />
  );
}
