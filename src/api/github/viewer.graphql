query Viewer {
  viewer {
    ...PersonRow
  }
}
