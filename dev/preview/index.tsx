/** The browser entry, for looking at screens. It hands the app stand-ins for what only a phone has. */
import './followNewMessages';
import './measureInvertedList';
import './phoneLike.css';
import './webSocketToken';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../../mobile/App';
import { browserDevice } from './browserDevice';

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? location.origin);

function Preview(): ReactElement {
  return (
    <View style={styles.phone}>
      <App apiUrl={apiUrl} device={browserDevice} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    marginHorizontal: 'auto',
    maxWidth: 430,
    overflow: 'hidden',
    boxShadow: '0 0 0 1px #E2E8F0',
  },
});

registerRootComponent(Preview);
