import {startServiceStandIn} from '../../../dev/service/standIn';
import {test as base} from '.';

/** For tests with a stand-in for the automation service. */
export const test = base.extend({
  service: async ({github}, provide) => {
    const service = await startServiceStandIn(github);
    await provide(service);
    await service.stop();
  },
  serviceUrl: ({service}, provide) => provide(service.url),
});
