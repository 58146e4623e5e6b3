import { createSocketServices } from '@/platform/createSocketServices';

import type { FakeCoreServices } from '../../fakes/createFakeCoreServices';
import {
  createFakeRealtimeServices,
  type FakeRealtimeServices,
} from '../../fakes/createFakeRealtimeServices';

/** The real socket, which follows the fake connectivity. Messages can also be fired by hand. */
export function createBrowserRealtimeServices({
  configuration,
  connectivity,
}: FakeCoreServices): FakeRealtimeServices {
  const socket = createSocketServices({ serverUrl: configuration.serverUrl, platform: 'other' });
  const fake = createFakeRealtimeServices();
  socket.pushGateway.onMessage((message) => {
    if (connectivity.isOnline()) {
      fake.pushGateway.fireMessage(message);
    }
  });

  const { register, unregister } = fake.pushGateway;
  fake.pushGateway.register = (token) => {
    register(token);
    socket.pushGateway.register(token);
  };
  fake.pushGateway.unregister = () => {
    unregister();
    socket.pushGateway.unregister();
  };

  return {
    pushGateway: fake.pushGateway,
    liveConnection: {
      ...fake.liveConnection,
      ...socket.liveConnection,
      joinRoom(room, listener) {
        const leaveSocketRoom = socket.liveConnection.joinRoom(room, (event) => {
          if (connectivity.isOnline()) {
            listener(event);
          }
        });
        const leaveFakeRoom = fake.liveConnection.joinRoom(room, listener);
        return () => {
          leaveSocketRoom();
          leaveFakeRoom();
        };
      },
    },
  };
}
