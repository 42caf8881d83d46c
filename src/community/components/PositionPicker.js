import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useUserPosition } from '../../explore/hooks/useUserPosition.js';
import { AppMap } from '../../map/AppMap.js';
import { PinMarker } from '../../map/PinMarker.js';
import { Button } from '../../ui/Button.js';
import { Footer } from '../../ui/Footer.js';
import { layout } from '../../ui/layout.js';
import { ModalPortal } from '../../ui/ModalPortal.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { useBackHandler } from '../../ui/useBackHandler.js';

const keepPosition = (position) => position;

/** A full-screen map on which a press or a drag moves the pin. `snapPosition` constrains it. */
export function PositionPicker({ initialPosition, framedCoordinates, pin, children, ...handlers }) {
  const { snapPosition = keepPosition, onConfirm, onCancel } = handlers;
  const { t } = useTranslation();
  const { requestPosition, isLocating } = useUserPosition();
  const mapRef = useRef(null);
  const [position, setPosition] = useState(initialPosition);
  const [isLocationMissing, setIsLocationMissing] = useState(false);
  const movePin = (coordinate) => setPosition(snapPosition(coordinate));
  useBackHandler(true, onCancel);
  useEffect(() => Keyboard.dismiss(), []);

  async function movePinToUser() {
    const result = await requestPosition();
    setIsLocationMissing(!result.position);
    if (!result.position) return;
    movePin(result.position);
    mapRef.current?.fitCoordinates([snapPosition(result.position)]);
  }

  return (
    <ModalPortal>
      <View aria-modal style={StyleSheet.absoluteFill}>
        <Screen
          header={
            <ScreenHeader
              title={t('community.position.title')}
              subtitle={
                isLocationMissing
                  ? t('community.position.unavailable')
                  : t('community.position.hint')
              }
              backIcon="close"
              onBack={onCancel}
            />
          }
          footer={
            <Footer>
              <Button
                variant="secondary"
                icon="crosshairs-gps"
                label={t('community.position.mine')}
                isLoading={isLocating}
                onPress={movePinToUser}
                style={layout.grow}
              />
              <Button
                label={t('community.position.confirm')}
                isDisabled={!position}
                onPress={() => onConfirm(position)}
                style={layout.grow}
              />
            </Footer>
          }
        >
          <AppMap ref={mapRef} fitCoordinates={framedCoordinates} onPress={movePin}>
            {children}
            {position && (
              <PinMarker coordinate={position} isDraggable onDragEnd={movePin} {...pin} />
            )}
          </AppMap>
        </Screen>
      </View>
    </ModalPortal>
  );
}
