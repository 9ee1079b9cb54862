import { create } from 'zustand';

import { NO_FILTERS, toggleValue } from '../domain/taskFilters';

export const useTaskFilterStore = create((set) => ({
  searchText: '',
  filters: NO_FILTERS,

  setSearchText: (searchText) => set({ searchText }),
  changeFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
  toggleFilter: (name, value) =>
    set(({ filters }) => ({ filters: { ...filters, [name]: toggleValue(filters[name], value) } })),
  resetFilters: () => set({ filters: NO_FILTERS }),
  resetFiltersAndSearch: () => set({ filters: NO_FILTERS, searchText: '' }),
}));
