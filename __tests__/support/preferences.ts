import {
  setFollowed,
  useFollows,
} from '../../src/stores/preferences/followsStore';
import {useLastLayouts} from '../../src/stores/preferences/layoutsStore';
import {
  deleteView,
  saveView,
  useSavedViews,
} from '../../src/stores/preferences/savedViewsStore';
import {useDisplay} from '../../src/stores/preferences/displayStore';

/** The device's preferences and the signed-in account's, as they stand. */
export function preferencesOn({app, account}) {
  const stores = [
    useDisplay.of(app),
    useLastLayouts.of(app),
    useFollows.of(account),
    useSavedViews.of(account),
  ].map(store => store.getState());
  const [{display, setDisplay}, layouts, follows, views] = stores;
  return {
    whenLoaded: Promise.all(stores.map(({whenLoaded}) => whenLoaded)),
    failure: stores.find(({failure}) => failure)?.failure,
    display,
    layouts: layouts.values,
    followed: Object.values(follows.values),
    savedViews: Object.values(views.values).sort((a, b) =>
      a.name.localeCompare(b.name),
    ),
    setDisplay,
    setFollowed: (id, isFollowed) => setFollowed(account, id, isFollowed),
    saveView: view => saveView(account, view),
    deleteView: id => deleteView(account, id),
  };
}

export async function preferencesOf(phone) {
  await preferencesOn(phone).whenLoaded;
  return preferencesOn(phone);
}
