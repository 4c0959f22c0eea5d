import { useEffect, useState } from 'react';

import type { Product } from '../../services/billingService';
import { fetchProducts } from '../../store/access/billingThunks';
import { useAppDispatch } from '../../store/hooks';

type Products = Product[] | 'loading' | 'unavailable';

export function useProducts() {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Products>('loading');

  useEffect(() => {
    if (products === 'loading') void dispatch(fetchProducts()).then(setProducts);
  }, [dispatch, products]);

  function retryLoad() {
    if (products === 'unavailable') setProducts('loading');
  }

  return {
    products: Array.isArray(products) ? products : [],
    isLoading: products === 'loading',
    hasLoadFailed: products === 'unavailable',
    retryLoad,
  };
}
