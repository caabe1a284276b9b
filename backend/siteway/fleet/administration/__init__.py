"""An administrator's changes that can affect planned work, which only this layer and higher ones can read."""
